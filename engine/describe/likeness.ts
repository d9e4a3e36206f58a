/** Two embeddings whose dot product is below this show garments that are not alike. */
export const MIN_LIKENESS = 0.2;
