:root {
  --status-bar-height: 44px;
  --home-indicator-height: 20px;
  --font-regular: Inter_400Regular, system-ui, sans-serif;
  --font-semibold: Inter_600SemiBold, system-ui, sans-serif;
}

/* A page cannot set env(safe-area-inset-*), so the element that measures them gets the insets. */
body > [style*='safe-area-inset-top'] {
  padding-top: var(--status-bar-height) !important;
  padding-bottom: var(--home-indicator-height) !important;
}

.preview {
  position: fixed;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #d9d4c7;
}

.phone {
  position: relative;
  isolation: isolate;
  flex: none;
  width: 100%;
  height: 100%;
  overflow: clip;
  background: #fff9f0;
}

[data-layout='desktop'] {
  padding: 16px 32px;
}

[data-layout='desktop'] .phone {
  width: 390px;
  max-height: 844px;
  border-radius: 44px;
  box-shadow:
    0 0 0 9px #1f2933,
    0 24px 60px #1f293359;
}

#phone-screen {
  position: absolute;
  inset: 0;
  isolation: isolate;
  display: flex;
  flex-direction: column;
}

/* A covered screen keeps its layout, as on a phone. With no height, FlashList mounts every row. */
#phone-screen :is([aria-hidden='true'], [style*='z-index: -1'])[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
  content-visibility: hidden;
}

/* The blend mode keeps both bars legible on either theme. */
.status-bar,
.home-indicator {
  position: absolute;
  color: white;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 6px;
  height: var(--status-bar-height);
  padding: 0 26px 0 32px;
  font: 15px var(--font-semibold);
}

.status-bar::before {
  content: attr(data-time);
  margin-right: auto;
}

.home-indicator {
  inset: auto 33% 7px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.phone .panel-opener {
  position: absolute;
  top: 6px;
  left: 50%;
  translate: -50%;
  display: flex;
  align-items: center;
  gap: 6px;
  height: 32px;
  padding: 0 14px;
  border-radius: 16px;
  background: #1f2933;
  color: white;
  font: 12px var(--font-semibold);
}

.panel-opener::after {
  content: 'Controls';
}

.phone .background-cover {
  position: absolute;
  inset: 0;
  padding: 64px;
  background: #1f2933e6;
  color: white;
  font: 18px/26px var(--font-semibold);
}

/* Delayed, because a reload waits briefly for the previous page's lock. */
.launch-message {
  margin: auto;
  padding: 32px;
  font:
    18px/26px system-ui,
    sans-serif;
  text-align: center;
  animation: fade-in 200ms 600ms backwards;
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}
