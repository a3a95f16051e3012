:root {
  --background: #f7f6fb;
  --card: #ffffff;
  --field: #f1f0f9;
  --text: #1d1a49;
  --text-secondary: #67648e;
  --accent: #116ab8;
  --warning: #9c4f00;
  --warning-tint: #fff0df;
  --error: #c40909;
  --header-gradient: #7a3fd8, #0070d4 70%, #3d63e0;
  --button-gradient: #8c5cda, #2079c7, #8c5cda;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #100e26;
    --card: #1c1a3a;
    --field: #282650;
    --text: #f1f0f9;
    --text-secondary: #b4b2d0;
    --accent: #6db8ff;
    --warning: #ffa94d;
    --warning-tint: #3d2d35;
    --error: #ff8a8a;
    --header-gradient: #4b2a94, #14558f 70%, #3a2f73;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font: 1rem/1.5 system-ui, sans-serif;
  overflow-wrap: anywhere;
}

a {
  color: var(--accent);
}

:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}

.column {
  max-width: 38rem;
  margin-inline: auto;
}

header {
  padding-block: 24px 44px;
  border-radius: 0 0 50% 50% / 0 0 24px 24px;
  background: linear-gradient(135deg, var(--header-gradient));
  color: #ffffff;
}

header .column {
  padding-inline: 20px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-bottom: 24px;
  font-size: 1.125rem;
  font-weight: 600;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.2;
}

h2 {
  font-size: 1.125rem;
  font-weight: 600;
}

main {
  padding-top: 16px;
}

section {
  margin-bottom: 12px;
  padding: 24px 20px;
  border-radius: 28px;
  background: var(--card);
}

section > * + *,
form > * + * {
  margin-top: 12px;
}

section > * + h2 {
  margin-top: 28px;
}

ul {
  padding-left: 20px;
}

li::marker {
  color: var(--accent);
}

dt {
  font-weight: 600;
}

dd,
label,
footer {
  color: var(--text-secondary);
}

dd + dt {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--field);
}

label {
  display: block;
  font-size: 0.875rem;
  font-weight: 500;
}

input,
.button {
  width: 100%;
  min-height: 48px;
  padding: 11px 20px;
  border-radius: 24px;
  font: inherit;
}

input {
  margin-top: 6px;
  border: 1px solid var(--text-secondary);
  background: var(--field);
  color: inherit;
}

input[aria-invalid] {
  border-color: var(--error);
}

.button {
  display: grid;
  place-items: center;
  border: 0;
  background: linear-gradient(90deg, var(--button-gradient));
  color: #ffffff;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.8;
}

.button.secondary {
  background: var(--field);
  color: var(--text);
}

.button.destructive {
  background: var(--error);
  color: var(--card);
}

.error {
  color: var(--error);
  font-size: 0.875rem;
}

.notice,
.code {
  padding: 12px 16px;
  border-radius: 16px;
}

.notice {
  background: var(--warning-tint);
  color: var(--warning);
}

.code {
  background: var(--field);
  font-size: 1.75rem;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.15em;
  text-align: center;
  user-select: all;
}

footer {
  padding: 4px 20px 32px;
  font-size: 0.875rem;
  text-align: center;
}

footer a {
  display: inline-block;
  padding: 12px 8px;
}
