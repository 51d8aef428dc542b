.statusBar {
  position: fixed;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 50px;
  padding: 2px 7% 0 10%;
  color: #ffffff;
  font:
    15px Inter_600SemiBold,
    sans-serif;
  mix-blend-mode: difference;
  pointer-events: none;
}

.statusBar::before {
  content: attr(data-time);
}

.open,
.back {
  border-radius: 22px;
  background: #000000;
  color: #ffffff;
  font:
    12px Inter_600SemiBold,
    sans-serif;
}

.open {
  position: fixed;
  top: 10px;
  left: calc(50% - 52px);
  width: 104px;
  height: 32px;
  border: 1px solid #3f3f46;
}

.back {
  position: sticky;
  top: 0;
  z-index: 1;
  width: 100%;
  height: 44px;
  margin-bottom: 12px;
  font-size: 14px;
}

.settings {
  width: 100%;
  height: 100%;
  padding: 16px;
  background: #dcdde1;
}

.banner {
  position: fixed;
  inset: 50px 10px auto;
  display: grid;
  gap: 2px;
  padding: 12px 16px;
  border-radius: 22px;
  background: #2e2e33;
  box-shadow: 0 10px 30px rgb(0 0 0 / 0.3);
  color: #fafafa;
  font:
    14px/1.35 Inter_400Regular,
    sans-serif;
  text-align: start;
}

.banner small {
  color: #dbee69;
  font-size: 12px;
}

.banner strong {
  font:
    15px Inter_600SemiBold,
    sans-serif;
}
