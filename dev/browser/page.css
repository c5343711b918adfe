@font-face {
  font-family: Barlow-Light;
  src: url('/preview/fonts/Barlow-Light.ttf');
}
@font-face {
  font-family: Barlow-Regular;
  src: url('/preview/fonts/Barlow-Regular.ttf');
}
@font-face {
  font-family: Barlow-Medium;
  src: url('/preview/fonts/Barlow-Medium.ttf');
}
@font-face {
  font-family: Barlow-SemiBold;
  src: url('/preview/fonts/Barlow-SemiBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('/preview/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
}

/* The body is the phone's display. Containment keeps fixed-position dialogs inside it. */
body {
  margin: 0;
  contain: strict;
  background: black;
  font-family: Barlow-Regular, sans-serif;
  user-select: none;
}

#root {
  display: flex;
}

/* A phone marks the focused field with its caret alone. */
#root input {
  outline: none;
}

#root video {
  position: absolute;
  width: 100%;
  height: 100%;
}

.camera-preview {
  object-fit: cover;
}

/* Metro resolves `Platform.select` to its `native` key here too, which adds an iOS shadow to sortable rows. */
[style*='drop-shadow'] {
  box-shadow: none !important;
}

#splash-screen {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  padding: 32px;
  background: black;
  color: #9aa6a7;
  text-align: center;
}

#splash-screen h1 {
  margin: 0;
  color: #f4f7f7;
  font: 30px Barlow-Light, sans-serif;
}

/* On a desktop, the display sits in a phone frame. */
@media (min-width: 600px) and (min-height: 500px) {
  html {
    --display-height: min(844px, 100vh - 24px);
    --display-margin: calc((100vh - var(--display-height)) / 2);
    --status-bar-height: 47px;
    --home-bar-height: 34px;
    display: grid;
    place-content: center;
    overflow: hidden;
    background: #2b3133;
  }

  body {
    width: 390px;
    height: var(--display-height);
    border-radius: 44px;
    box-shadow: 0 0 0 8px #0c0e0f, 0 0 0 10px #556364;
  }

  /* The status bar and the home bar, which contrast with either theme. */
  body::before,
  body::after {
    position: absolute;
    z-index: 10001;
    mix-blend-mode: difference;
    pointer-events: none;
  }

  body::before {
    content: '9:41' / '';
    left: 44px;
    color: white;
    font: 16px / var(--status-bar-height) Barlow-SemiBold, sans-serif;
  }

  body::after {
    content: '';
    inset: auto 128px 8px;
    height: 5px;
    border-radius: 3px;
    background: white;
  }

  /* react-native-safe-area-context reads the window's insets from this element's padding. */
  body > [style*='safe-area-inset'] {
    padding-top: calc(
      var(--display-margin) + var(--status-bar-height)
    ) !important;
    padding-bottom: calc(
      var(--display-margin) + var(--home-bar-height)
    ) !important;
  }
}
