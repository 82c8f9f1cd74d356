body {
  display: flex;
  flex-wrap: wrap;
  gap: 40px;
  align-items: center;
  justify-content: center;
  min-height: 100vh;
  margin: 0;
  background: #3a3f42;
  color: #f3f6f7;
  font: 14px/20px system-ui, sans-serif;
  accent-color: #6fcfd2;
}

iframe {
  width: min(390px, 100vw);
  height: clamp(640px, 100vh - 32px, 844px);
  border: 0;
  border-radius: 20px;
  background: #08090a;
  box-shadow: 0 0 0 8px #000;
}

aside {
  display: grid;
  gap: 12px;
  width: 220px;
}

h1,
p {
  margin: 0;
}

h1 {
  font-size: 17px;
}

button {
  padding: 10px;
  border: 1px solid #97a3a8;
  border-radius: 8px;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

button:disabled {
  opacity: 0.5;
  cursor: progress;
}
