@font-face {
  font-family: 'SpaceGrotesk-SemiBold';
  src: url('../../assets/fonts/SpaceGrotesk-SemiBold.ttf');
}
@font-face {
  font-family: 'Geist-Regular';
  src: url('../../assets/fonts/Geist-Regular.ttf');
}
@font-face {
  font-family: 'Geist-SemiBold';
  src: url('../../assets/fonts/Geist-SemiBold.ttf');
}
@font-face {
  font-family: 'GeistMono-Medium';
  src: url('../../assets/fonts/GeistMono-Medium.ttf');
}

:root {
  color-scheme: light dark;
}

body {
  height: 100dvh;
  margin: 0;
  display: flex;
  overflow: hidden;
  background: light-dark(#dcdce2, #2a2a31);
  font: 13px 'Geist-Regular';
}

#app {
  flex: 1;
  min-width: 0;
  display: flex;
  overflow: hidden;
}
#app * {
  scrollbar-width: none;
}
/* The app draws its own focus border, as on a phone. */
#app :is(input, textarea) {
  outline: none;
}

[data-testid='drag-handle'] {
  touch-action: none;
  cursor: grab;
}

.date-picker {
  min-height: 48px;
  padding: 0 14px;
  border: 0;
  border-radius: 12px;
  background: light-dark(#ececf1, #1c1c22);
  font: 16px 'Geist-Regular';
}

#dev-menu {
  position: fixed;
  top: 0;
  left: 50%;
  translate: -50%;
  max-width: 240px;
  padding: 0 10px;
  border-radius: 0 0 10px 10px;
  background: light-dark(#fff, #1c1c22);
}
#dev-menu summary {
  cursor: pointer;
  text-align: center;
}
#dev-menu label {
  display: grid;
  gap: 4px;
  margin: 12px 0;
}
#dev-menu :is(select, textarea) {
  padding: 6px;
  font: inherit;
}

@media (min-width: 760px) {
  body {
    align-items: center;
    justify-content: center;
    gap: 32px;
  }
  #app {
    flex: none;
    width: 390px;
    height: min(844px, 100dvh - 32px);
    border-radius: 28px;
  }
  #dev-menu {
    position: static;
    translate: none;
    width: 240px;
    padding: 16px;
    border-radius: 16px;
  }
}
