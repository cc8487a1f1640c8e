/* The app's palette. A test holds it to src/theme.ts. */
:root {
  color-scheme: light dark;
  --background: #ffffff;
  --card: #f7f9fc;
  --neutral-fill: #ebeef3;
  --field-border: #868e9c;
  --text: #111827;
  --secondary: #5b6472;
  --inverse: #ffffff;
  --primary: #0069b4;
  --success: #047857;
  --warning: #92400e;
  --error: #b91c1c;
  --warning-fill: #fef3dc;
  --error-fill: #fde8e8;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #000000;
    --card: #1c1c1e;
    --neutral-fill: #2c2c2e;
    --field-border: #6b7280;
    --text: #f9fafb;
    --secondary: #9ca3af;
    --inverse: #111827;
    --primary: #93c5fd;
    --success: #10b981;
    --warning: #f59e0b;
    --error: #f87171;
    --warning-fill: #33230a;
    --error-fill: #3a1517;
  }
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

body {
  display: grid;
  grid-template-rows: auto 1fr auto;
  gap: 24px;
  max-width: 792px;
  min-height: 100vh;
  margin: auto;
  padding: 16px;
  background: var(--background);
  color: var(--text);
  font:
    16px/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 4px;
}

header img {
  margin-right: 8px;
  border-radius: 8px;
}

header p {
  flex: 1;
  line-height: 1.3;
}

footer {
  justify-content: center;
}

main {
  display: grid;
  align-content: start;
  gap: 24px;
  width: 100%;
  max-width: 440px;
  margin: 8px auto 0;
}

main:has(.columns) {
  max-width: none;
}

h1 {
  font-size: 28px;
  line-height: 1.3;
}

h2 {
  margin-top: 8px;
  font-size: 18px;
  font-weight: 600;
}

.heading {
  display: grid;
  justify-items: center;
  gap: 8px;
  text-align: center;
}

.heading p {
  max-width: 520px;
  color: var(--secondary);
}

.heading .icon {
  width: 56px;
  height: 56px;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(300px, 100%), 1fr));
  align-items: start;
  gap: 24px;
}

.stack {
  display: grid;
  gap: 12px;
}

form {
  display: grid;
  gap: 16px;
}

.field {
  display: grid;
  gap: 4px;
}

.card {
  display: grid;
  gap: 12px;
  padding: 16px;
  border-radius: 20px;
  background: var(--card);
}

dt,
.field label {
  color: var(--secondary);
  font-size: 14px;
  font-weight: 500;
}

dd,
strong {
  font-weight: 600;
}

.mono,
.code,
.digits {
  font-family: ui-monospace, Menlo, Consolas, monospace;
}

.mono {
  font-size: 14px;
  font-weight: 400;
  white-space: pre-line;
}

.check {
  gap: 4px;
  justify-items: center;
  text-align: center;
}

.digits {
  font-size: 40px;
  letter-spacing: 8px;
  text-indent: 8px;
}

.note {
  display: flex;
  gap: 4px;
  color: var(--secondary);
  font-size: 14px;
  font-weight: 400;
}

.facts {
  display: grid;
  gap: 2px;
}

.choice {
  grid-template-columns: auto 1fr;
  border: 2px solid transparent;
  cursor: pointer;
}

.choice:has(:checked) {
  border-color: var(--text);
}

.choice input {
  width: 20px;
  height: 20px;
  margin-top: 2px;
  accent-color: var(--text);
}

.field input {
  width: 100%;
  min-height: 48px;
  padding: 8px 12px;
  border: 1px solid var(--field-border);
  border-radius: 12px;
  background: none;
  color: inherit;
  font-size: 16px;
  outline-offset: -1px;
}

.field input:not(.code) {
  font-family: inherit;
}

.field input[aria-invalid='true'] {
  border-color: var(--error);
  outline-color: var(--error);
}

.field .code {
  font-size: 28px;
  letter-spacing: 4px;
  text-align: center;
  text-transform: uppercase;
}

button,
a.plain {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  padding: 8px 12px;
  border: 0;
  border-radius: 12px;
  background: none;
  color: var(--text);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.primary {
  background: var(--text);
  color: var(--inverse);
}

.secondary,
.plain:hover {
  background: var(--neutral-fill);
}

button:hover {
  opacity: 0.9;
}

button:active,
a:active,
button[aria-busy] {
  opacity: 0.7;
}

button[aria-busy]::before {
  content: '';
  width: 14px;
  height: 14px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: turn 0.8s linear infinite;
}

@keyframes turn {
  to {
    rotate: 1turn;
  }
}

progress {
  width: 100%;
  accent-color: var(--primary);
}

.icon {
  flex: none;
  width: 16px;
  height: 20px;
  fill: currentcolor;
}

.icon path {
  fill: none;
  stroke: var(--background);
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.banner {
  display: flex;
  gap: 8px;
  padding: 12px 16px;
  border-radius: 12px;
  font-size: 14px;
  font-weight: 500;
}

.banner.warning {
  background: var(--warning-fill);
}

.banner.error {
  background: var(--error-fill);
}

.success {
  color: var(--success);
}

.warning {
  color: var(--warning);
}

.error {
  color: var(--error);
}

dialog {
  width: 520px;
  margin: auto;
  padding: 16px;
  border: 0;
  border-radius: 20px;
  background: var(--card);
  color: inherit;
  text-align: center;
}

dialog::backdrop {
  background: rgb(0 0 0 / 55%);
}

video {
  width: 100%;
  aspect-ratio: 4 / 3;
  border-radius: 12px;
  object-fit: cover;
  scale: -1 1;
}
