// Model-written search terms that the source packages lack.

/** Former and colloquial names, and places that have no airport of their own. */
// prettier-ignore
export const AIRPORT_ALIASES = {
  AGR: 'Taj Mahal, Mathura, Vrindavan', AGX: 'Lakshadweep', AIP: 'Adampur, Jullundur',
  AMD: 'Amdavad, Gandhinagar, Karnavati', ATQ: 'Golden Temple', AYJ: 'Faizabad',
  BBI: 'Bhubaneshwar, Puri, Cuttack, Konark', BDQ: 'Baroda, Statue of Unity, Kevadia',
  BLR: 'Bangalore, Banglore', BOM: 'Bombay, Thane', CCJ: 'Calicut, Karipur, Wayanad, Malappuram',
  CCU: 'Calcutta, Dum Dum, Howrah', CDP: 'Cuddapah', CJB: 'Kovai, Ooty, Coonoor, Tiruppur',
  CNN: 'Cannanore', COK: 'Cochin, Ernakulam, Munnar, Alleppey, Alappuzha, Thrissur, Kumarakom',
  DED: 'Jolly Grant, Rishikesh, Haridwar, Mussoorie, Kedarnath, Char Dham',
  DEL: 'New Delhi, Dilli, IGI, Gurgaon, Gurugram, Faridabad', DHM: 'Dharamsala, Kangra, McLeod Ganj',
  DIU: 'Somnath', DMU: 'Kohima', DXN: 'Jewar, Greater Noida', GAU: 'Gauhati, Kamakhya',
  GAY: 'Bodh Gaya', GBI: 'Gulbarga', GOI: 'South Goa, Panaji, Panjim, Vasco da Gama, Margao',
  GOX: 'North Goa, Mopa', HBX: 'Hubli, Dharwad, Hampi', HYD: 'Secunderabad, Shamshabad',
  IDR: 'Ujjain', ISK: 'Nasik', IXB: 'Siliguri, Darjeeling, Gangtok', IXC: 'Mohali',
  IXD: 'Allahabad', IXE: 'Mangalore, Udupi, Manipal, Coorg', IXG: 'Belgaum',
  IXJ: 'Katra, Vaishno Devi', IXL: 'Ladakh', IXM: 'Rameswaram, Kodaikanal',
  IXU: 'Chhatrapati Sambhajinagar, Ajanta, Ellora', IXY: 'Gandhidham',
  IXZ: 'Sri Vijaya Puram, Andaman and Nicobar Islands, Andaman, Andamans, Havelock', JAI: 'Ranthambore',
  JGA: 'Dwarka', JRH: 'Kaziranga', KNU: 'Cawnpore', KQH: 'Ajmer, Pushkar', KUU: 'Manali, Kulu',
  MAA: 'Madras, Mahabalipuram', MYQ: 'Mysore', NMI: 'New Bombay, Mumbai, Panvel',
  PGH: 'Nainital, Jim Corbett', PNQ: 'Poona, Lonavala, Mahabaleshwar', PNY: 'Pondicherry, Pondy',
  RDP: 'Asansol', RJA: 'Rajahmundry', RQY: 'Shimoga', SDW: 'Chipi', SHL: 'Cherrapunji',
  SLV: 'Simla', SXR: 'Kashmir, Gulmarg, Pahalgam, Sonamarg', TCR: 'Tuticorin', TIR: 'Tirumala',
  TRV: 'Trivandrum, TVM, Kovalam, Varkala, Kanyakumari', TRZ: 'Trichy, Tiruchi, Thanjavur',
  UDR: 'Mount Abu, Nathdwara', VGA: 'Bezawada, Amaravati, Guntur', VIZ: 'Vizag, Bhogapuram',
  VNS: 'Banaras, Benares, Kashi', VTZ: 'Vizag, Waltair',

  ALA: 'Alma-Ata', AMS: 'Holland', ASR: 'Cappadocia', BAH: 'Manama', BKK: 'Pattaya',
  BSZ: 'Frunze', CAN: 'Canton', CGP: 'Chittagong', CXR: 'Nha Trang', DAC: 'Dacca', DAD: 'Hoi An',
  DPS: 'Denpasar, Kuta, Ubud, Seminyak', DXB: 'Dub', EWR: 'New York, Newark, New Jersey',
  FCO: 'Roma', HAN: 'Ha Long Bay', HKT: 'Phi Phi', IAD: 'Washington DC',
  IST: 'Constantinople, Turkiye', JED: 'Mecca, Makkah, Umrah, Hajj', JTR: 'Thira',
  KUL: 'KL, Genting Highlands', KWI: 'Kuwait', LAS: 'Vegas', LAX: 'LA', LED: 'Leningrad, St Petersburg',
  MED: 'Medina', MFM: 'Macao', MLE: 'Maldives', MPH: 'Boracay', MRU: 'Port Louis', MUC: 'Munchen',
  MXP: 'Milano', NAN: 'Fiji', NAV: 'Cappadocia', NBO: 'Masai Mara', NQZ: 'Nur-Sultan',
  PBH: 'Bhutan, Thimphu', PEK: 'Peking', RGN: 'Rangoon, Burma', RVN: 'Lapland', SAI: 'Angkor Wat',
  SEZ: 'Seychelles', SFO: 'Bay Area', SGN: 'Saigon, HCMC', CMB: 'Ceylon', UTP: 'Pattaya',
  ZRH: 'Swiss, Interlaken, Lucerne',
};

/** Metropolitan codes and regions, with the airports that serve each. */
// prettier-ignore
export const GROUP_ALIASES = {
  BJS: 'PEK PKX', BUE: 'EZE AEP', BUH: 'OTP', CHI: 'ORD MDW', DTT: 'DTW', JKT: 'CGK HLP',
  LON: 'LHR LGW STN LTN LCY SEN', MIL: 'MXP LIN BGY', MOW: 'SVO DME VKO', NYC: 'JFK EWR LGA',
  OSA: 'KIX ITM UKB', PAR: 'CDG ORY BVA', REK: 'KEF RKV', RIO: 'GIG SDU', ROM: 'FCO CIA',
  SAO: 'GRU CGH VCP', SEL: 'ICN GMP', STO: 'ARN BMA', TYO: 'NRT HND', WAS: 'IAD DCA BWI',
  YMQ: 'YUL', YTO: 'YYZ YTZ', BAK: 'GYD', NCR: 'DEL DXN HDO',

  'Andhra Pradesh': 'VTZ VGA TIR RJA', 'Arunachal Pradesh': 'HGI', Assam: 'GAU DIB JRH IXS TEZ',
  Bihar: 'PAT GAY DBR', Chhattisgarh: 'RPR PAB JGB', Gujarat: 'AMD STV BDQ HSR BHJ JGA',
  Himachal: 'DHM KUU SLV', 'Himachal Pradesh': 'DHM KUU SLV', 'Jammu and Kashmir': 'SXR IXJ',
  Jharkhand: 'IXR DGH', Karnataka: 'BLR IXE HBX IXG MYQ', Kerala: 'COK TRV CCJ CNN',
  Kutch: 'BHJ IXY', 'Madhya Pradesh': 'IDR BHO JLR GWL HJR', Maharashtra: 'BOM PNQ NAG NMI IXU',
  Manipur: 'IMF', Meghalaya: 'SHL', Mizoram: 'AJL', Nagaland: 'DMU', Odisha: 'BBI JRG',
  Orissa: 'BBI JRG', Punjab: 'ATQ IXC AIP', Rajasthan: 'JAI UDR JDH JSA', Sikkim: 'IXB PYG',
  'Tamil Nadu': 'MAA CJB IXM TRZ TCR', Telangana: 'HYD', Tripura: 'IXA',
  'Uttar Pradesh': 'LKO VNS AYJ IXD GOP', Uttarakhand: 'DED PGH', 'West Bengal': 'CCU IXB RDP',

  America: 'JFK EWR SFO ORD LAX', England: 'LHR LGW MAN BHX', Hawaii: 'HNL OGG',
  Scotland: 'EDI GLA', Turkey: 'IST SAW AYT', UAE: 'DXB AUH SHJ', UK: 'LHR LGW MAN BHX EDI',
  USA: 'JFK EWR SFO ORD LAX',
};
