import type english from '../en/review';

export default {} satisfies typeof english;
