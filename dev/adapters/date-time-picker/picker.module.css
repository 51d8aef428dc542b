.backdrop {
  position: absolute;
  inset: 0;
  outline: none;
  background: rgb(0 0 0 / 0.5);
}

.picker {
  --surface: #ffffff;
  --fill: #ebecef;
  --text: #18181b;
  --secondary-text: #65656e;
  position: absolute;
  inset: auto 0 0;
  display: grid;
  gap: 12px;
  max-height: 100%;
  overflow-y: auto;
  padding: 24px 20px 32px;
  border-radius: 32px 32px 0 0;
  background: var(--surface);
  color: var(--text);
  font:
    15px Inter_600SemiBold,
    sans-serif;
}

.picker[data-scheme='dark'] {
  --surface: #18181b;
  --fill: #27272a;
  --text: #fafafa;
  --secondary-text: #a1a1aa;
}

.picker label {
  display: grid;
  justify-items: start;
  color: var(--secondary-text);
  font-size: 13px;
}

.picker input {
  outline: none;
  background: none;
  color: var(--text);
  font:
    32px Inter_800ExtraBold,
    sans-serif;
}

.picker input::-webkit-calendar-picker-indicator {
  display: none;
}

.picker button:disabled {
  opacity: 0.3;
}

.picker button[aria-pressed='true'],
.picker button[type='submit'] {
  background: #dbee69;
  color: #18181b;
}

.month {
  display: grid;
  grid-template-columns: 1fr 44px 44px;
  align-items: center;
  gap: 8px;
  font-size: 17px;
}

.month button {
  height: 44px;
  border-radius: 22px;
  background: var(--fill);
  font-size: 22px;
}

.days {
  display: grid;
  grid-template: 36px repeat(6, 42px) / repeat(7, 1fr);
  place-items: center;
}

.days span {
  color: var(--secondary-text);
  font-size: 12px;
}

.days button {
  width: 40px;
  height: 40px;
  border-radius: 20px;
}

.numbers {
  display: grid;
  grid-template-columns: repeat(6, 1fr);
  padding: 6px;
  border-radius: 20px;
  background: var(--fill);
  direction: ltr;
}

.numbers button {
  height: 44px;
  border-radius: 14px;
}

.numbers + .numbers button::before {
  content: ':';
}

.actions {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}

.actions button {
  height: 56px;
  border-radius: 18px;
  background: var(--fill);
  font-size: 16px;
}
