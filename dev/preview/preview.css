body {
  background: #2c3436;
}

/* As wide as the largest phones. */
#root {
  max-width: 440px;
  margin: 0 auto;
  overflow: hidden;
}

.preview-drawer {
  position: fixed;
  top: 50%;
  left: max(0px, 50% - 220px);
  z-index: 10000;
  display: flex;
  align-items: center;
  transform: translateY(-50%);
}

.preview-tab {
  width: 10px;
  height: 64px;
  padding: 0;
  border: 0;
  border-radius: 0 8px 8px 0;
  background: #7c8f95;
  cursor: pointer;
}

.preview-switches {
  padding: 16px 12px 4px;
  border-radius: 0 16px 16px 0;
  background: #122126;
  color: white;
  font:
    14px system-ui,
    sans-serif;
  accent-color: #ffc83d;
}

.preview-switches fieldset {
  padding: 4px 0 12px;
  border: 0;
}

.preview-switches legend {
  font-weight: 700;
  text-transform: capitalize;
}

.preview-switches label {
  display: flex;
  gap: 6px;
  padding: 5px 0;
}

.preview-camera {
  position: absolute;
  width: 100%;
  height: 100%;
  background: linear-gradient(150deg, #6b7a80, #2c3436);
  object-fit: cover;
}

.preview-camera[data-torch="true"] {
  background: linear-gradient(150deg, #a2b1b6, #4a5a60);
}

.preview-camera button,
.preview-camera select {
  width: 76px;
  height: 22px;
  margin: 6px -8px 0 12px;
  border: 0;
  border-radius: 11px;
  background: #2c3436;
  color: white;
  font:
    11px system-ui,
    sans-serif;
  text-align: center;
  cursor: pointer;
}

.preview-calendar {
  padding: 14px 16px;
  border: 1px solid #7c8f95;
  border-radius: 12px;
  color-scheme: light dark;
  font: 16px Manrope_500Medium;
}

/* The app marks the focused field itself. */
input,
textarea {
  outline: none;
}
