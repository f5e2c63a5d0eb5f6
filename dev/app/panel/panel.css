.preview {
  align-items: center;
  background: #ece8f1;
  display: flex;
  flex: 1;
  gap: 56px;
  justify-content: center;
}

.phone {
  background: #1e0838;
  border: 10px solid #17141c;
  border-radius: 44px;
  box-shadow: 0 20px 60px #1e083855;
  flex: none;
  overflow: clip;
}

.phone iframe {
  border: 0;
  display: block;
  transform-origin: top left;
}

.panel {
  color: #2a2333;
  font-size: 13px;
  max-height: 96vh;
  overflow-y: auto;
  width: 330px;
}

.panel h2 {
  font-size: 11px;
  letter-spacing: 1px;
  margin: 16px 0 6px;
  text-transform: uppercase;
}

.panel label {
  align-items: center;
  display: flex;
  justify-content: space-between;
}

.panel select,
.panel button {
  background: #fff;
  border: 1px solid #c9c0d6;
  border-radius: 8px;
  font: inherit;
  margin: 0 4px 4px 0;
  padding: 4px 8px;
}

.panel select {
  width: 170px;
}

.panel [role='status'] {
  min-height: 2lh;
}
