.phone {
  --bezel: 12px;
  --corner: 46px;
  position: relative;
}

.phone.android {
  --corner: 28px;
}

.phone.iphoneHomeButton {
  --bezel: 64px;
  --corner: 2px;
  --screen-height: 694px;
}

.screen {
  position: relative;
  height: 100dvh;
  overflow: clip;
  background: #24104f;
}

#app {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  isolation: isolate;
}

/* On Linux, react-native-web's own stack ends at a face that no phone has. */
#app * {
  font-family: var(--system-font);
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 10px;
  height: var(--inset-top);
  padding: 0 16px;
  color: white;
  font-size: clamp(12px, var(--inset-top) * 0.42, 16px);
  font-weight: 600;
}

.status-icons {
  display: flex;
  align-items: center;
  gap: 6px;
}

.status-bar #caption {
  flex: 1;
  overflow: hidden;
  font-size: 12px;
  font-weight: 400;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.status-bar button {
  height: min(26px, var(--inset-top) - 2px);
  padding: 0 10px;
  border: 0;
  border-radius: 13px;
  color: inherit;
  background: #ffffff29;
  font: 600 12px var(--system-font);
  cursor: pointer;
}

/* The home bar. */
.phone:not(.iphoneHomeButton) .screen::after {
  content: '';
  position: absolute;
  inset: auto calc(50% - 66px) 8px;
  height: 5px;
  border-radius: 3px;
  background: #b9b2cb;
  pointer-events: none;
}

.framed {
  .phone {
    padding: var(--bezel) 12px;
    border-radius: 58px;
    background: #111015;
    box-shadow:
      inset 0 0 0 2px #4b4856,
      0 24px 60px -12px #24104f66;
  }

  .android {
    border-radius: 40px;
  }

  /* A low window gets a shorter phone; scaling it would skew every gesture. */
  .screen {
    width: 390px;
    height: clamp(
      568px,
      100dvh - 2 * var(--bezel) - 24px,
      var(--screen-height, 844px)
    );
    border-radius: var(--corner);
  }

  /* Hides the fringe that layers under the app leave at the round corners. */
  .phone::before {
    content: '';
    position: absolute;
    inset: var(--bezel) 12px;
    z-index: 1;
    border-radius: var(--corner);
    outline: 3px solid #111015;
    outline-offset: -1px;
    pointer-events: none;
  }

  .iphone .status-bar {
    padding: 0 32px 0 44px;
  }

  .android .status-bar {
    padding: 0 24px;
  }

  /* The notch, the camera hole or the Home button. */
  .phone::after {
    content: '';
    position: absolute;
    left: 50%;
    translate: -50%;
    background: #111015;
  }

  .iphone::after {
    top: 11px;
    width: 156px;
    height: 32px;
    border-radius: 0 0 20px 20px;
  }

  .android::after {
    top: 20px;
    width: 18px;
    height: 18px;
    border-radius: 50%;
  }

  .iphoneHomeButton::after {
    bottom: 9px;
    width: 42px;
    height: 42px;
    border: 2px solid #4b4856;
    border-radius: 50%;
  }
}
