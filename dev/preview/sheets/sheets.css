.scrim {
  position: absolute;
  inset: 0;
  background: #000a;
}

.sheet {
  position: absolute;
  inset: calc(var(--inset-top) + 8px) 0 0;
  display: flex;
  flex-direction: column;
  padding-bottom: var(--inset-bottom);
  border-radius: 16px 16px 0 0;
  color: #16161a;
  background: #f2f2f7;
  font-size: 16px;

  header {
    display: flex;
    justify-content: space-between;
    align-items: center;
    padding-left: 16px;
    border-bottom: 1px solid #d6d6dc;
  }

  h2 {
    margin: 0;
    font-size: 17px;
  }

  h3 {
    margin: 24px 32px 8px;
    color: #4d4d55;
    font-size: 13px;
    font-weight: 500;
  }

  button {
    border: 0;
    background: none;
    font: inherit;
    cursor: pointer;
  }

  :is(button, .sheet-action):active {
    opacity: 0.6;
  }

  header button {
    padding: 16px;
    color: var(--system-blue);
    font-weight: 600;
  }

  iframe {
    flex: 1;
    border: 0;
    background: white;
  }

  .switch {
    margin: 0 16px;
    padding: 14px 16px;
    border-radius: 12px;
    background: white;
  }
}

.sheet-action {
  position: relative;
  margin: 12px 16px;
  padding: 14px;
  border-radius: 12px;
  color: var(--system-blue);
  background: white;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;

  &:has(:focus-visible) {
    outline: auto;
  }

  input {
    position: absolute;
    width: 1px;
    opacity: 0;
  }
}

.photo-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(88px, 1fr));
  align-items: start;
  gap: 14px 12px;
  padding: 2px 16px 16px;
  overflow-y: auto;

  button {
    padding: 0;
    color: inherit;
    font-size: 12px;
  }

  img {
    display: block;
    width: 100%;
    aspect-ratio: 2 / 3;
    margin-bottom: 5px;
    border-radius: 8px;
    outline: 1px solid #d6d6dc;
    object-fit: cover;
    object-position: top;
  }
}

.shared-picture {
  flex: 1;
  min-height: 0;
  margin: 16px 16px 0;
  object-fit: contain;
  filter: drop-shadow(0 2px 6px #0003);
}
