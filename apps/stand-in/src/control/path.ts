export const CONTROL_PATH = '/control'
