export { DetailsScreen as default } from '../../../src/details/DetailsScreen';
