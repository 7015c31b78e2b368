/*
 * On a phone, a covered screen keeps its size. React Navigation's browser stack collapses it, after which a list
 * measures its rows as empty and mounts dozens more.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
