:root {
  color-scheme: light dark;
}

.preview {
  width: 100%;
  overflow-y: auto;
  scrollbar-width: none;
  font:
    14px system-ui,
    sans-serif;
}
.preview main {
  position: relative;
  display: flex;
  flex-direction: column;
  height: 100%;
  overflow: hidden;
}
.preview main * {
  scrollbar-width: none;
}
.preview aside,
.preview p {
  padding: 16px;
}
.preview fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  min-width: 0;
  margin: 0 0 16px;
  border: 1px solid #8886;
  border-radius: 10px;
}
.preview aside label {
  width: 100%;
}
.preview aside :is(button, select) {
  min-height: 32px;
}

.preview .banner {
  position: absolute;
  z-index: 1;
  inset: 8px 8px auto;
  display: flex;
  border-radius: 18px;
  background: light-dark(#e4e4ea, #3a3a3e);
  box-shadow: 0 4px 16px #0005;
}
.preview .banner button {
  min-width: 44px;
  padding: 12px 16px;
  border: 0;
  background: none;
  font: inherit;
  text-align: left;
}
.preview .banner button:first-child {
  flex: 1;
}
.preview .banner b {
  display: block;
}

@media (min-width: 760px) {
  .preview {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 16px;
  }
  .preview main {
    width: 390px;
    height: min(844px, 100% - 32px);
    border: 1px solid #8886;
    border-radius: 28px;
  }
  .preview aside {
    width: 340px;
    max-height: calc(100% - 32px);
    overflow-y: auto;
  }
}

.preview aside p {
  margin: 0;
  padding: 0;
}
.preview aside :is([role='alert'], .loaded) {
  font-weight: 600;
  overflow-wrap: anywhere;
}
