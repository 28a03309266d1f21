import { getItem, setItem } from 'expo-secure-store';

import type { Services } from '../services';
import { backgroundTaskService } from './backgroundTaskService';
import { fileStore } from './fileStore';
import { imageService } from './imageService';
import { pdfService } from './pdfService';
import { pickerService } from './pickerService';
import { printService } from './printService';
import { QrScanner } from './QrScanner';
import { socketService } from './socketService';
import { systemService } from './systemService';

export function createNativeServices(): Services {
  return {
    files: fileStore,
    sockets: socketService,
    secureStore: { getItem, setItem },
    pickers: pickerService,
    images: imageService,
    pdf: pdfService,
    QrScanner,
    print: printService,
    backgroundTask: backgroundTaskService,
    system: systemService,
  };
}
