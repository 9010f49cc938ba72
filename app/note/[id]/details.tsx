export { DetailsScreen as default } from '../../../src/note/details/DetailsScreen';
