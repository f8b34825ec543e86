/** The params of the screen that opened the viewer, which is where a reload on the web leads. */
export interface PhotoViewerParams {
  noticeNo?: string
  postId?: string
}
