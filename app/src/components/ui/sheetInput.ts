export { BottomSheetTextInput as Input } from '@gorhom/bottom-sheet';
