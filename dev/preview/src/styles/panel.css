.panel {
  display: flex;
  flex-direction: column;
  gap: 12px;
  height: 100%;
  padding-top: 16px;
  overflow: hidden;
  background: var(--color-background);
  color: var(--color-on-surface);
  font: 14px/20px var(--font-regular);
  accent-color: var(--color-primary-text);
}

[data-layout='desktop'] .panel {
  flex: 0 1 800px;
  max-height: 862px;
  border-radius: 24px;
}

[data-layout='phone'] .panel {
  position: absolute;
  right: 0;
  width: min(100%, 400px);
  box-shadow: 0 0 0 100vmax var(--color-scrim);
}

.panel header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 20px;
}

.panel h1 {
  font: 20px/28px var(--font-semibold);
}

.panel h2 {
  font: 16px/24px var(--font-semibold);
}

.panel strong {
  font: 14px/20px var(--font-semibold);
}

.panel a {
  color: var(--color-primary-text);
  text-decoration: underline;
}

.panel button {
  min-height: 36px;
  padding: 0 10px;
  border: 1px solid var(--color-divider);
  border-radius: 10px;
  background: var(--color-surface);
  font: 13px var(--font-semibold);
  white-space: nowrap;
}

.panel button:hover {
  filter: brightness(0.97);
}

.panel button:active {
  filter: brightness(0.92);
}

.panel :is(button, input):disabled {
  opacity: 0.45;
}

.panel .panel-primary {
  border-color: transparent;
  background: var(--color-primary);
  color: var(--color-on-primary);
}

.panel nav {
  display: flex;
  flex-wrap: wrap;
  margin: 0 16px;
  padding: 4px;
  border-radius: 14px;
  background: var(--color-surface-variant);
}

.panel nav button {
  flex: auto;
  padding: 0 6px;
  border: 0;
}

.panel nav [aria-pressed='false'] {
  background: none;
  color: var(--color-on-surface-variant);
}

.panel-scroller {
  padding: 0 16px 4px;
  overflow-y: auto;
}

.panel-sections {
  columns: 320px;
  column-gap: 12px;
}

.panel :is(section, fieldset:not(.panel-row)) {
  display: flex;
  flex-direction: column;
  gap: 10px;
  min-width: 0;
}

.panel section {
  margin-bottom: 12px;
  padding: 14px;
  border: 1px solid var(--color-divider);
  border-radius: 16px;
  background: var(--color-surface);
  break-inside: avoid;
}

.panel [role='alert'] {
  color: var(--color-error);
  overflow-wrap: anywhere;
}

.panel li {
  display: flex;
  flex-direction: column;
  gap: 4px;
  padding: 10px 0;
  border-top: 1px solid var(--color-divider);
  overflow-wrap: anywhere;
  white-space: pre-line;
}

.panel li img {
  width: 180px;
  border-radius: 12px;
}

.panel iframe {
  width: 100%;
  aspect-ratio: 210 / 297;
  zoom: 0.45;
}

.panel-hint,
.panel-field {
  color: var(--color-on-surface-variant);
  font-size: 13px;
}

.panel-row {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 6px;
}

.panel-field {
  display: flex;
  flex-direction: column;
  gap: 4px;
  min-width: 0;
}

.panel-row .panel-field {
  flex: 1;
}

.panel-field :is(select, input:not([type='range'])) {
  width: 100%;
  height: 36px;
  padding: 0 8px;
  border: 1px solid var(--color-outline);
  border-radius: 10px;
  background: var(--color-surface);
  color: var(--color-on-surface);
  font-size: 14px;
}

.panel progress {
  width: 100%;
  height: 6px;
  border-radius: 3px;
  overflow: hidden;
}

.panel ::-webkit-progress-bar {
  background: var(--color-surface-variant);
}

.panel ::-webkit-progress-value {
  background: var(--color-primary);
}

.panel-switch {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 28px;
  cursor: pointer;
}

.panel-switch input {
  width: 42px;
  height: 24px;
  border-radius: 12px;
  background: radial-gradient(circle, white 9px, transparent 10px) left / 24px no-repeat
    var(--color-outline);
  appearance: none;
  cursor: inherit;
  transition: background 150ms;
}

.panel-switch input:checked {
  background-color: var(--color-primary-text);
  background-position: right;
}
