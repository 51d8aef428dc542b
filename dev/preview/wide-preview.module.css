.preview {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 32px;
  padding: 0 16px;
  background: #dcdde1;
}

.phone {
  flex: none;
  box-sizing: content-box;
  width: 390px;
  height: min(844px, 100vh - 44px);
  border: 10px solid #09090b;
  border-radius: 54px;
  background: #09090b;
  box-shadow:
    0 0 0 2px #52525b,
    0 24px 60px rgb(0 0 0 / 0.25);
}

.sidebar {
  flex: 0 1 720px;
  max-height: 100vh;
  padding: 16px 0;
  overflow-y: auto;
  scrollbar-width: thin;
}
