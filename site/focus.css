/* Without specificity, so that a class overrides it. The colour is the `foreground` token. */
:where(:focus-visible) {
  outline: 2px solid #1f1a14;
  outline-offset: 2px;
}
