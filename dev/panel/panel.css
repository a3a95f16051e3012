#panel {
  width: 400px;
  margin-left: 32px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;
  color: #1d1a49;
  font-size: 13px;
}

#panel section {
  display: grid;
  gap: 8px;
  margin-bottom: 8px;
  padding: 12px 16px;
  border-radius: 18px;
  background: #fff;
}

#panel h2,
#panel h3,
#panel p,
#panel pre {
  margin: 0;
  font-size: 13px;
}

#panel p,
#panel pre {
  color: #625f89;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

#panel .row,
#panel label {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 8px;
}

#panel button,
#panel select,
#panel input:not([type='checkbox']) {
  padding: 7px 12px;
  border: none;
  border-radius: 16px;
  background: #f1f0f9;
  color: inherit;
  font-size: 13px;
}

#panel select {
  max-width: 160px;
}

#panel button,
#panel a {
  color: #116ab8;
  font-weight: 600;
  cursor: pointer;
}

#panel button:disabled {
  opacity: 0.5;
}
