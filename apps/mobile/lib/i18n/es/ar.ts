import type english from '../en/ar';

export default {} satisfies typeof english;
