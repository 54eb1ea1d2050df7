#dev-panel {
  max-height: 40%;
  overflow: auto;
  background: #000;
  color: #ddd;
  font:
    12px/1.5 system-ui,
    sans-serif;
  color-scheme: dark;
}

#dev-panel summary {
  padding: 3px 8px;
  cursor: pointer;
}

#dev-panel fieldset {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
  min-width: 0;
  margin: 0 8px 8px;
  border: 1px solid #444;
}
