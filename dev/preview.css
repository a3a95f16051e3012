body {
  display: flex;
  justify-content: center;
  align-items: center;
  height: 100vh;
  margin: 0;
  overflow: hidden;
  background: #dcdae8;
}

body *,
body {
  font-family: 'Inter Variable', sans-serif !important;
}

/* A phone draws no focus ring inside a field. The field's own border shows the focus. */
#phone input,
#phone textarea {
  outline: none;
}

#phone {
  display: flex;
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 32px);
  overflow: hidden;
  border-radius: 40px;
  box-shadow: 0 0 0 8px #1d1a49;
  isolation: isolate;
}

#phone * {
  scrollbar-width: none;
}

@media (max-width: 499px) {
  #phone {
    width: 100vw;
    height: 100vh;
    border-radius: 0;
    box-shadow: none;
  }

  #panel {
    display: none;
  }
}

.picker {
  padding: 20px;
  border: none;
  border-radius: 24px;
}

.picker form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}

.picker input {
  grid-column: span 2;
}

.picker input,
.picker button {
  padding: 12px 16px;
  border: none;
  border-radius: 24px;
  background: #f1f0f9;
  color: #1d1a49;
  font-size: 16px;
}

.web-page {
  flex: 1;
  border: none;
}

.web-page-link {
  margin: 20px;
  padding: 20px;
  border-radius: 24px;
  background: #f1f0f9;
  color: #1d1a49;
  overflow-wrap: anywhere;
}

/* Gives the element that the safe-area library measures a phone's status bar and home bar. */
body > div[style*='safe-area-inset'] {
  padding: 44px 0 20px !important;
}
