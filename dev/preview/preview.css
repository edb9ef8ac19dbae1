@font-face {
  font-family: RedditSans-Regular;
  src: url('../../android/app/src/main/assets/fonts/RedditSans-Regular.ttf');
}
@font-face {
  font-family: RedditSans-Medium;
  src: url('../../android/app/src/main/assets/fonts/RedditSans-Medium.ttf');
}
@font-face {
  font-family: RedditSans-SemiBold;
  src: url('../../android/app/src/main/assets/fonts/RedditSans-SemiBold.ttf');
}
@font-face {
  font-family: RedditSans-Bold;
  src: url('../../android/app/src/main/assets/fonts/RedditSans-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
}
#root {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 32px;
  color-scheme: light dark;
  background: light-dark(#e6e4df, #05070d);
  color: light-dark(#111827, #f1f5f9);
  font:
    14px RedditSans-Regular,
    sans-serif;
}
/* Android draws no scroll bar track, and no outline around a focused text field. */
.phone * {
  scrollbar-width: none;
}
.phone input {
  outline: none;
}

.phone {
  position: relative;
  display: flex;
  width: 100%;
  height: 100%;
  overflow: hidden;
}
.phone-layer {
  position: absolute;
  inset: 0;
  z-index: 10;
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding: 20px;
}
.phone-layer h1 {
  font: 20px RedditSans-Bold;
}
.system-layer {
  justify-content: center;
  align-items: center;
  background: #000;
  color: #fff;
}
.sample-app {
  background: #f6f3ee;
  color: #111827;
}
.sample-app header {
  display: flex;
  justify-content: space-between;
  align-items: center;
}
.sample-app .post {
  flex: 1;
  border-radius: 16px;
}
.sample-app .like {
  position: absolute;
  top: 50%;
  left: 50%;
  translate: -50% -50%;
}
.overlay-dot {
  position: absolute;
  aspect-ratio: 1;
  translate: -50% -50%;
  border-radius: 50%;
}
@keyframes recovery {
  from {
    width: var(--start-width);
  }
}

.phone-layer button,
.panel button,
.panel select {
  padding: 6px 12px;
  border: 1px solid #8886;
  border-radius: 16px;
  background: light-dark(#fff, #232d48);
  color: light-dark(#111827, #f1f5f9);
}
.panel button:disabled {
  opacity: 0.5;
}
.panel {
  position: fixed;
  top: 0;
  z-index: 20;
  max-width: 380px;
  max-height: 100%;
  overflow: auto;
  padding: 0 12px;
  border-radius: 0 0 12px 12px;
  background: light-dark(#f3f1ec, #101729);
}
.panel summary {
  font-size: 11px;
  cursor: pointer;
}
.panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px 8px;
  margin-top: 12px;
}
.panel legend {
  margin-bottom: 4px;
  font-family: RedditSans-SemiBold;
}
.panel label {
  display: flex;
  align-items: center;
  gap: 6px;
}

.surfaces {
  display: grid;
  gap: 8px;
  padding: 16px 0;
}
.surfaces h2 {
  font-family: RedditSans-SemiBold;
}
.panel .surface {
  display: flex;
  flex-direction: column;
  gap: 4px;
  padding: 14px 16px;
  border: 0;
  border-radius: 20px;
  background: light-dark(#fff, #182036);
  text-align: left;
}
.surface button {
  margin: 4px 6px 0 0;
}
.surface strong {
  font: 16px RedditSans-SemiBold;
}
.panel > p,
section.surface > span,
.widget-text span {
  color: light-dark(#5b6472, #9aa6bc);
}
.panel .tile {
  flex-direction: row;
  align-items: center;
  justify-self: start;
  gap: 10px;
  min-width: 50%;
}
.tile::before {
  content: '';
  width: 18px;
  height: 18px;
  border: 5px solid;
  border-radius: 50%;
}
.panel .tile[aria-pressed='true'] {
  background: #fba21e;
  color: #1a1203;
}
.panel .widget {
  flex-direction: row;
  align-items: center;
  gap: 16px;
}
.widget-text {
  display: grid;
}
.widget-text strong {
  font: 24px RedditSans-Bold;
}
.goal-ring {
  width: 84px;
  height: 84px;
  border-radius: 50%;
  background:
    radial-gradient(closest-side, #000 var(--coverage), #f9a227 0 99%, transparent) center / 56px
      56px no-repeat,
    radial-gradient(closest-side, light-dark(#fff, #182036) 82%, transparent 0),
    conic-gradient(
      light-dark(#3d4663, #e4eaf7) var(--overflow),
      #f9a227 0 var(--progress),
      #8883 0
    );
}

@media (min-width: 820px) and (min-height: 560px) {
  .phone,
  body > :has([aria-modal]) {
    width: 390px;
    height: min(844px, 100% - 32px);
    border-radius: 32px;
    outline: 6px solid #3b4560;
  }
  /* react-native-web appends a modal to `body`. This lays it over the phone, left of the panel. */
  body > :has([aria-modal]) {
    position: fixed;
    top: 50%;
    left: calc(50% - (390px + 32px + 380px) / 2);
    translate: 0 -50%;
    overflow: hidden;
  }
  .panel {
    position: static;
    width: 380px;
    padding: 12px 16px 0;
    border-radius: 20px;
  }
  /* A fixed height keeps the controls in place while the notification changes. */
  .panel[open] {
    height: min(868px, 100% - 16px);
  }
}
