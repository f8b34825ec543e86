export interface PhotoViewerParams {
  index: number
}
