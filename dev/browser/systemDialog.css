/* Stand-ins for the screens that a phone's operating system draws. */
dialog[open] {
  inset: 0;
  z-index: 10000;
  display: grid;
  align-content: end;
  width: auto;
  height: auto;
  padding: 12px 12px 40px;
  border: 0;
  background: rgb(0 0 0 / 60%);
}

dialog form {
  display: grid;
  overflow: hidden;
  border-radius: 14px;
  background: #2c2c2e;
  text-align: center;
}

dialog p {
  margin: 16px;
  color: #c7c7cc;
  font-size: 14px;
}

dialog :is(button, label) {
  position: relative;
  padding: 16px;
  border: 0;
  border-top: 1px solid #48484a;
  outline: 0;
  background: none;
  color: #7ab8ff;
  font: 18px Barlow-Medium, sans-serif;
  cursor: pointer;
}

dialog :is(button, label):is(:hover, :focus-visible, :has(:focus-visible)) {
  background: #3a3a3c;
}

dialog input {
  position: absolute;
  inset: 0;
  opacity: 0;
  cursor: pointer;
}
