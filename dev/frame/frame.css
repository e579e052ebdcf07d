body {
  min-height: 100vh;
  margin: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: #0c0c0e;
  color: #fcfbff;
  color-scheme: dark;
  font:
    14px system-ui,
    sans-serif;
}
.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: 844px;
  margin: 16px 0;
  overflow: hidden;
  border-radius: 52px;
  box-shadow: 0 0 0 6px #2c2b30;
}
iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}
.island,
.home-indicator {
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 20px;
  pointer-events: none;
}
.island {
  top: 12px;
  width: 116px;
  height: 34px;
  background: #000;
}
.home-indicator {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: #fff;
}
aside {
  width: 250px;
  display: grid;
  gap: 14px;
}
h1 {
  margin: 0;
  font-size: 20px;
}
label,
fieldset {
  display: grid;
  gap: 6px;
  margin: 0;
  padding: 0;
  border: 0;
  color: #a3a1a7;
}
legend {
  padding: 0 0 6px;
}
select,
button {
  padding: 9px 12px;
  border: 1px solid #3a383e;
  border-radius: 10px;
  background: #242327;
  color: #fcfbff;
  font: inherit;
  cursor: pointer;
}

@media (max-width: 720px) {
  .phone {
    width: 100vw;
    height: 100dvh;
    margin: 0;
    border-radius: 0;
    box-shadow: none;
  }
  aside,
  .island,
  .home-indicator {
    display: none;
  }
}
