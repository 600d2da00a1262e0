:root {
  color-scheme: light dark;
  --accent: light-dark(#1565c0, #00e592);
  --border: light-dark(#cbd5e1, #334155);
  --secondary: light-dark(#475569, #a8b5c7);
  --surface: light-dark(#ffffff, #182230);
}

/* Roboto is Android's system font, so lines wrap as they do on a phone. */
body * {
  font-family: Roboto, system-ui, sans-serif !important;
}

body {
  display: grid;
  grid-template: 'phone' 100dvh / 100vw;
  margin: 0;
  overflow: hidden;
}

/* The app and each Modal portal. `contain` confines their fixed children. */
body > div:not(:empty) {
  grid-area: phone;
  display: flex;
  contain: strict;
}

body > div:empty {
  position: fixed;
}

#root {
  background: #0d1117;
}

.loading {
  margin: auto;
  color: #cbd5e1;
}

.camera-frame {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;

  &.front {
    scale: -1 1;
  }
}

#panel {
  grid-area: panel;
  display: none;
  flex-direction: column;
  gap: 10px;
  padding: 20px;
  overflow-y: auto;
  border-radius: 20px;
  background: var(--surface);
  font-size: 14px;
  accent-color: var(--accent);

  h1 {
    margin: 0;
    font-size: 18px;
  }

  h2 {
    margin: 8px 0 0;
    color: var(--accent);
    font-size: 12px;
    letter-spacing: 0.08em;
    text-transform: uppercase;
  }

  ul,
  ol {
    margin: 0;
    padding: 0;
    list-style: none;
  }

  select,
  button {
    height: 30px;
    padding: 0 8px;
    border: 1px solid var(--border);
    border-radius: 8px;
    background: var(--surface);
    font: inherit;
    cursor: pointer;
  }

  .columns {
    display: grid;
    grid-template-columns: repeat(2, minmax(0, 1fr));
    align-items: center;
    gap: 8px;
  }

  [role='alert'] {
    margin: 0;
    color: light-dark(#b91c1c, #fca5a5);
    overflow-wrap: anywhere;
  }

  .indicators {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;

    li {
      padding: 4px 8px;
      border: 1px solid;
      border-radius: 12px;
      color: var(--secondary);
      font-size: 12px;
    }

    [data-active='true'] {
      color: var(--accent);
    }
  }

  .transcript {
    flex: 1 0 120px;
    overflow-y: auto;

    li {
      display: grid;
      grid-template-columns: auto 1fr auto;
      align-items: baseline;
      gap: 10px;
      padding: 6px 0;
      border-top: 1px solid var(--border);
      overflow-wrap: anywhere;
    }

    time,
    small {
      color: var(--secondary);
      font-size: 12px;
    }
  }
}

@media (min-width: 760px) {
  body {
    grid-template: 'phone panel' min(844px, 100dvh - 40px) / 390px minmax(
        0,
        420px
      );
    place-content: center;
    column-gap: 32px;
    height: 100dvh;
    padding: 0 20px;
    background: light-dark(#dbe3ee, #2b3648);
  }

  body > div:not(:empty) {
    border-radius: 24px;
    box-shadow: 0 0 0 8px #05070a;
  }

  #panel {
    display: flex;
  }
}
