import type { ModelSection } from '../../modelSection';
import { auditoriumSeats } from './auditoriumSeats';
import { cafeCounters } from './cafeCounters';
import { cafeSeating } from './cafeSeating';
import { computers } from './computers';
import { desks } from './desks';
import { filingCabinets } from './filingCabinets';
import { lecterns } from './lecterns';
import { lockers } from './lockers';
import { mannequins } from './mannequins';
import { meetingTables } from './meetingTables';
import { menuBoards } from './menuBoards';
import { noticeBoards } from './noticeBoards';
import { officeChairs } from './officeChairs';
import { printers } from './printers';
import { queueBarriers } from './queueBarriers';
import { receptionDesks } from './receptionDesks';
import { safes } from './safes';
import { schoolDesks } from './schoolDesks';
import { shopCounters } from './shopCounters';
import { shopDisplays } from './shopDisplays';
import { shoppingCarts } from './shoppingCarts';
import { vendingMachines } from './vendingMachines';
import { waitingSeats } from './waitingSeats';
import { waterCoolers } from './waterCoolers';
import { workshopFurniture } from './workshopFurniture';

export const officeSections: ModelSection[] = [
  {
    id: 'desks',
    name: { en: 'Desks and chairs', es: 'Escritorios y sillas' },
    families: [desks, officeChairs, meetingTables],
  },
  {
    id: 'office-equipment',
    name: { en: 'Office equipment', es: 'Equipos de oficina' },
    families: [computers, printers, noticeBoards],
  },
  {
    id: 'office-storage',
    name: { en: 'Storage and workshop', es: 'Almacenaje y taller' },
    families: [filingCabinets, lockers, safes, workshopFurniture],
  },
  {
    id: 'reception',
    name: { en: 'Reception', es: 'Recepción' },
    families: [receptionDesks, waitingSeats, queueBarriers, waterCoolers, vendingMachines],
  },
  {
    id: 'halls',
    name: { en: 'Halls and classrooms', es: 'Salas y aulas' },
    families: [auditoriumSeats, lecterns, schoolDesks],
  },
  {
    id: 'shop',
    name: { en: 'Shop', es: 'Tienda' },
    families: [shopCounters, shopDisplays, mannequins, shoppingCarts],
  },
  {
    id: 'cafe',
    name: { en: 'Café and bar', es: 'Cafetería y bar' },
    families: [cafeSeating, cafeCounters, menuBoards],
  },
];
