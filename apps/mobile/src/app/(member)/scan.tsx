export { ScanScreen as default } from '../../features/tags/scan-screen';
