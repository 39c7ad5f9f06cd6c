// Dragging the sheet would cost a browser 1.2 MB of gesture and animation code.
export { FixedPanel as SheetPanel } from './FixedPanel';
