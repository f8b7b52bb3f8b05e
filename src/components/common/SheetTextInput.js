// A sheet makes room for the keyboard only when the focused input is the library's own.
export { BottomSheetTextInput as SheetTextInput } from '@gorhom/bottom-sheet';
