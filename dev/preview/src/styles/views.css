.map-view,
.map-view > * {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  isolation: isolate;
}

/* Leaflet's own stylesheet refers to images, which Metro cannot bundle from CSS. */
.leaflet-container {
  overflow: hidden;
  cursor: grab;
  touch-action: none;
  user-select: none;
  outline-offset: -2px;
}

/* Only a pressable marker takes the pointer, so that no other layer blocks one beneath it. */
.leaflet-pane,
.leaflet-pane > * {
  position: absolute;
  top: 0;
  left: 0;
  pointer-events: none;
}

.leaflet-marker-pane {
  z-index: 1;
}

.map-marker {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 44px;
  height: 44px;
}

button.map-marker {
  pointer-events: auto;
}

@media (prefers-reduced-motion: no-preference) {
  .map-circle-pulsing {
    transform-box: fill-box;
    transform-origin: center;
    animation: map-pulse 1600ms ease-out infinite;
  }
}

@keyframes map-pulse {
  from {
    transform: scale(0.3);
    fill-opacity: 0.45;
  }

  to {
    fill-opacity: 0.04;
  }
}

.picker-scrim,
.scanner {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  justify-content: center;
  padding: 24px;
  color: var(--color-on-surface);
  font: 16px/24px var(--font-semibold);
}

.picker-scrim {
  z-index: 1;
  background: var(--color-scrim);
}

.scanner {
  background: var(--color-surface-variant);
}

.scanner [role='alert'] {
  margin-top: 12px;
  color: var(--color-error);
}

.picker {
  padding: 20px;
  border-radius: 24px;
  background: var(--color-surface);
}

:is(.picker, .scanner) input {
  width: 100%;
  height: 48px;
  margin-top: 8px;
  padding: 0 12px;
  border: 1px solid var(--color-outline);
  border-radius: 12px;
  background: var(--color-surface);
  font-family: var(--font-regular);
}

.view-actions {
  display: flex;
  gap: 8px;
  margin-top: 12px;
}

.view-actions button {
  flex: 1;
  min-height: 48px;
  border: 1px solid var(--color-outline);
  border-radius: 12px;
  font-size: 15px;
}

.view-actions [type='submit'] {
  border-color: transparent;
  background: var(--color-primary);
  color: var(--color-on-primary);
}
