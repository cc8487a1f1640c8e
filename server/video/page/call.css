[hidden] {
  display: none !important;
}

body {
  display: flex;
  flex-direction: column;
  height: 100vh;
  margin: 0;
  background: #111111;
  color: #f9fafb;
  font:
    600 14px/1.45 system-ui,
    sans-serif;
}

#stage {
  position: relative;
  flex: 1;
}

#remote {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: contain;
}

#own {
  position: absolute;
  top: 12px;
  right: 12px;
  max-width: 28%;
  max-height: 28%;
  border-radius: 12px;
}

#own:not(.rear) {
  transform: scaleX(-1);
}

#state {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  padding: 24px;
  text-align: center;
}

#state p {
  max-width: 360px;
  margin: 0;
  padding: 12px 16px;
  border-radius: 12px;
  background: #2c2c2e;
  font-size: 16px;
}

#controls,
#stills {
  display: flex;
  justify-content: center;
  gap: 8px;
  margin: 0;
  padding: 0;
  border: 0;
}

#controls {
  padding: 8px;
}

button {
  min-height: 44px;
  padding: 4px 14px;
  border: 0;
  border-radius: 12px;
  background: #f9fafb;
  color: #111827;
  font: inherit;
  cursor: pointer;
}

button:active {
  opacity: 0.6;
}

button:disabled {
  opacity: 0.4;
  cursor: default;
}
