// Apart from the schemas, so that storing a scan doesn't wait for zod to load.
export const MAX_PRODUCT_NAME_LENGTH = 200;
