/*
 * On a phone, a covered screen keeps its layout and is not drawn. In a browser, the stack navigator sets
 * `display: none`, which makes a list measure every row as 0 high and mount all of them, and the tab navigator
 * keeps drawing its inactive tabs.
 */
[aria-hidden='true'][style*='display: none'],
[style*='z-index: -1'] > [aria-hidden='true'] {
  display: flex !important;
  content-visibility: hidden;
}

/* On a phone, a multiline input without `numberOfLines` grows with its text. */
textarea:not([rows]) {
  field-sizing: content;
}
