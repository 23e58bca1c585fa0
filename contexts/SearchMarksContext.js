import { createContext } from "react";

/**
 * What each MarkedText below it marks: `{ terms, isWholeWord, onLocate }`, or null for nothing.
 * The optional `onLocate(view, offsetY)` learns where in `view` the line of a first mark ends.
 */
export const SearchMarksContext = createContext(null);
