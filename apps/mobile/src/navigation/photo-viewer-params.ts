/** The params of the screen that opened the viewer, which is where a reload on the web leads. */
export type PhotoViewerParams = { noticeNo?: string; postId?: string } | undefined
