/* On a phone a covered screen keeps its layout. Without that, its list measures rows as empty and loses its place. */
#root [style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}
