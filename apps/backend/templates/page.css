:root {
  color-scheme: light dark;
  --background: #fff9f0;
  --surface: #fff;
  --divider: #eadfcf;
  --outline: #8c8478;
  --on-surface: #1f2933;
  --on-surface-variant: #5b6470;
  --primary: #ff715b;
  --on-primary: #26110c;
  --primary-text: #b93a26;
  --primary-tint: #ffe9e3;
  --success: #17703a;
  --success-tint: #e1f5e7;
  --warning: #8a5200;
  --warning-tint: #fff0cf;
  --error: #c0182b;
  --error-tint: #fde5e6;
  --info: #0b66a0;
  --info-tint: #e0f1fc;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #000;
    --surface: #14171c;
    --divider: #2a3038;
    --outline: #6e7781;
    --on-surface: #f0f6fc;
    --on-surface-variant: #9aa4af;
    --primary-text: #ff8e7c;
    --primary-tint: #33160f;
    --success: #4cc563;
    --success-tint: #10281a;
    --warning: #e5ae3a;
    --warning-tint: #2e230c;
    --error: #ff6b6b;
    --error-tint: #351315;
    --info: #6cb2ff;
    --info-tint: #0f2338;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 3px solid var(--info);
  outline-offset: 2px;
}
body {
  display: flex;
  flex-direction: column;
  gap: 16px;
  max-width: 34rem;
  min-height: 100svh;
  margin: auto;
  padding: 12px 16px;
  background: var(--background);
  color: var(--on-surface);
  font:
    1rem/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header,
footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 24px;
}
footer {
  justify-content: center;
  font-size: 0.875rem;
}
header > *,
footer a {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
}
header strong {
  font-size: 1.25rem;
}
header svg,
a {
  color: var(--primary-text);
}
footer a,
.muted {
  color: var(--on-surface-variant);
}
main,
form,
section {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
main {
  flex: 1;
}
h1 {
  font-size: 1.875rem;
  line-height: 1.27;
}
h2 {
  font-size: 1.25rem;
  font-weight: 600;
  line-height: 1.4;
}
ul {
  display: grid;
  gap: 8px;
  padding-left: 20px;
}
dt,
label {
  font-weight: 600;
}
dd {
  color: var(--on-surface-variant);
}
dd + dt {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--divider);
}
svg {
  flex: none;
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.card {
  padding: 16px;
  border: 1px solid var(--divider);
  border-radius: 16px;
  background: var(--surface);
}
.hero {
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 8px;
  max-height: 26rem;
  min-height: fit-content;
  padding: 24px 16px;
  border-radius: 24px;
  background: var(--primary-tint);
  text-align: center;
}
.hero svg {
  width: 88px;
  height: 88px;
  margin-bottom: 8px;
  padding: 22px;
  border-radius: 50%;
  background: var(--primary);
  color: var(--on-primary);
  overflow: visible;
}
@media (max-height: 600px) {
  h1 {
    font-size: 1.5rem;
  }
  .hero svg {
    display: none;
  }
}
input,
.button {
  width: 100%;
  min-height: 52px;
  padding: 12px 16px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}
.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  border-radius: 16px;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  opacity: 0.8;
}
.primary {
  border: 0;
  background: var(--primary);
  color: var(--on-primary);
}
.destructive {
  border: 0;
  background: var(--error);
  color: var(--background);
}
.notice {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--info-tint);
  color: var(--info);
  font-size: 0.875rem;
  font-weight: 500;
}
.sent {
  background: var(--success-tint);
  color: var(--success);
}
.failed,
.limited {
  background: var(--warning-tint);
  color: var(--warning);
}
.error {
  background: var(--error-tint);
  color: var(--error);
}
