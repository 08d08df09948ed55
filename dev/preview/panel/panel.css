.panel {
  box-sizing: border-box;
  max-height: 100%;
  padding: 20px;
  overflow-y: auto;
  border-radius: 18px;
  background: white;
  box-shadow: 0 1px 3px #24104f1f;

  .full-screen & {
    position: fixed;
    inset: 0;
    border-radius: 0;
  }

  header {
    display: flex;
    justify-content: space-between;
    align-items: center;
  }

  h1 {
    margin: 0;
    font-size: 18px;
  }

  fieldset {
    display: grid;
    grid-template-columns: repeat(2, minmax(0, 1fr));
    gap: 10px 24px;
    min-width: 0;
    margin: 16px 0 0;
    padding: 8px 0 0;
    border: 0;
    border-top: 1px solid var(--line);
  }

  legend {
    padding: 0 10px 0 0;
    font-weight: 700;
  }

  :is(button, select) {
    height: 34px;
    border: 1px solid #b9b0d1;
    border-radius: 8px;
    color: inherit;
    background: white;
    font: 500 13px var(--system-font);
    cursor: pointer;

    &:disabled {
      opacity: 0.5;
      cursor: default;
    }
  }

  button {
    padding: 0 12px;
    color: var(--violet);
    font-weight: 600;

    &:enabled:hover {
      background: var(--tint);
    }

    &:enabled:active {
      background: var(--line);
    }
  }

  .actions {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;

    button {
      flex: auto;
    }
  }
}

.model {
  min-height: 3lh;
  margin: 12px 0 0;
  padding: 10px 12px;
  border-radius: 10px;
  color: var(--quiet);
  background: var(--tint);
  font-size: 13px;
  line-height: 1.4;
  overflow-wrap: anywhere;

  strong {
    display: block;
    color: var(--violet);
  }
}

.choice {
  label {
    display: block;
    margin-bottom: 4px;
    color: var(--quiet);
    font-size: 12px;
  }

  select {
    width: 100%;
    padding-left: 6px;
    text-overflow: ellipsis;
  }
}

.switch {
  display: flex;
  justify-content: space-between;
  align-items: center;
  padding-top: 2px;
  cursor: pointer;

  input {
    flex: none;
    width: 38px;
    height: 22px;
    margin: 0;
    border-radius: 11px;
    background: #8f87a6 radial-gradient(circle, white 8px, transparent 9px)
      left / 22px no-repeat;
    cursor: inherit;
    transition: background 0.15s;
    appearance: none;

    &:checked {
      background-color: #5528b0;
      background-position: right;
    }
  }
}
