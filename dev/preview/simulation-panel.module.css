.panel {
  columns: 300px;
  column-gap: 12px;
  color: #65656e;
  font:
    13px Inter_400Regular,
    sans-serif;
}

.panel section {
  display: grid;
  gap: 10px;
  margin-bottom: 12px;
  padding: 16px;
  border-radius: 20px;
  background: #ffffff;
  break-inside: avoid;
}

.panel h2,
.panel button,
.figure {
  color: #18181b;
  font-family: Inter_600SemiBold, sans-serif;
}

.panel h2 {
  font-size: 15px;
}

.panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.panel legend {
  margin-bottom: 6px;
}

.panel button {
  padding: 9px 12px;
  border-radius: 12px;
  background: #ebecef;
}

.panel button:hover {
  filter: brightness(0.95);
}

.panel button[aria-pressed='true'] {
  background: #dbee69;
}

.panel input {
  width: 100%;
  margin-top: 6px;
  padding: 9px 12px;
  border: 1px solid #d4d4d8;
  border-radius: 12px;
  background: none;
  color: #18181b;
}

.panel input:focus {
  border-color: #18181b;
}

.login {
  display: grid;
  gap: 2px;
  text-align: start;
}

.login small {
  color: #65656e;
  font:
    12px Inter_400Regular,
    sans-serif;
}

.figure {
  font-size: 26px;
  font-variant-numeric: tabular-nums;
  user-select: all;
}
