/// <reference types="expo/types" />
/// <reference types="nativewind/types" />

declare module '*.css';

declare module '*.wav' {
  const asset: number;
  export default asset;
}
