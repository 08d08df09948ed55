// Unlike the app on purpose: these pages belong to another company.
export const STYLE = `
* { box-sizing: border-box; margin: 0; }
body {
  background: #eef2f4; color: #12212b;
  font: 1.25rem/1.45 Inter, system-ui, sans-serif;
  overflow-wrap: anywhere; word-break: auto-phrase;
}
header {
  padding: 10px 16px; background: #12212b; color: #fff;
  font-size: 1.125rem; text-align: center; text-wrap: balance;
}
main { max-width: 30rem; margin: 0 auto; padding: 20px 16px 32px; }
main, form, section { display: grid; gap: 16px; }
section { gap: 12px; padding: 16px; border-radius: 12px; background: #fff; }
h1 { font-size: 1.75rem; line-height: 1.25; }
h2 { font-size: 1.5rem; line-height: 1.25; }
small { color: #3a4a55; font-size: 1.125rem; }
[role=alert] {
  padding: 12px 16px; border: 2px solid; border-radius: 12px;
  background: #fff1ef; color: #8a1408; font-weight: 600;
}
input, button { font: inherit; color: inherit; }
.field { display: grid; gap: 4px; }
.field span, legend { font-weight: 600; }
.field input, .choice, button, a {
  width: 100%; min-height: 56px; padding: 10px 12px;
  border: 2px solid #5d6f7b; border-radius: 10px;
}
fieldset { display: grid; gap: 8px; min-width: 0; padding: 0; border: 0; }
legend { padding: 0 0 4px; }
.choice { display: flex; align-items: center; gap: 12px; }
.choice input { flex: none; width: 24px; height: 24px; accent-color: #07505c; }
.choice:has(:checked) { border-color: #07505c; background: #e0f2f4; }
button, a {
  display: grid; place-items: center; min-height: 64px;
  border-color: #07505c; background: #fff; color: #07505c;
  font-weight: 700; text-align: center; text-decoration: none; cursor: pointer;
}
form .main { position: sticky; bottom: 12px; }
.main { background: #07505c; color: #fff; }
button:active, a:active { opacity: 0.8; }
:focus-visible { outline: 3px solid #12212b; outline-offset: 2px; }
`;
