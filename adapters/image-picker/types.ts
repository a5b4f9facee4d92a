export type ImagePickerAdapter = object;
