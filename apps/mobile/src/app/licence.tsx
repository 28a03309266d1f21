export { LicenceScreen as default } from '../screens/licence/LicenceScreen';
