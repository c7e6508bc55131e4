/** Level Q restores a quarter of the symbol, which suits a tag that gets scratched. */
export const QR_ERROR_CORRECTION_LEVEL = 'Q'
/** The minimum margin of ISO/IEC 18004. */
export const QR_QUIET_ZONE_MODULE_COUNT = 4
