// Model-written search terms that the source packages lack.

/** Former and colloquial names, which rank like the city's name. */
// prettier-ignore
export const AIRPORT_ALIASES = {
  AIP: 'Jullundur', AMD: 'Amdavad, Karnavati', BBI: 'Bhubaneshwar', BDQ: 'Baroda',
  BLR: 'Bangalore, Banglore', BOM: 'Bombay', CCJ: 'Calicut', CCU: 'Calcutta', CDP: 'Cuddapah',
  CJB: 'Kovai', CNN: 'Cannanore', COK: 'Cochin', DEL: 'New Delhi, Dilli, IGI', DHM: 'Dharamsala',
  DXN: 'Jewar', GAU: 'Gauhati', GBI: 'Gulbarga', GOX: 'Mopa', HBX: 'Hubli', ISK: 'Nasik',
  IXD: 'Allahabad', IXE: 'Mangalore', IXG: 'Belgaum', IXL: 'Ladakh',
  IXU: 'Chhatrapati Sambhajinagar', IXZ: 'Sri Vijaya Puram, Andaman', KNU: 'Cawnpore',
  KUU: 'Kulu', MAA: 'Madras', MYQ: 'Mysore', PNQ: 'Poona', PNY: 'Pondicherry, Pondy',
  RJA: 'Rajahmundry', RQY: 'Shimoga', SLV: 'Simla', SXR: 'Kashmir', TCR: 'Tuticorin',
  TRV: 'Trivandrum, TVM', TRZ: 'Trichy, Tiruchi', VGA: 'Bezawada', VIZ: 'Vizag',
  VNS: 'Banaras, Benares', VTZ: 'Vizag, Waltair', ALA: 'Alma-Ata', BSZ: 'Frunze', CAN: 'Canton',
  CGP: 'Chittagong', DAC: 'Dacca', DPS: 'Denpasar', DXB: 'Dub', EWR: 'Newark', FCO: 'Roma',
  IST: 'Constantinople', KUL: 'KL', KWI: 'Kuwait', LAS: 'Vegas', LAX: 'LA',
  LED: 'Leningrad, St Petersburg', MED: 'Medina', MFM: 'Macao', MLE: 'Maldives', MUC: 'Munchen',
  MXP: 'Milano', NQZ: 'Nur-Sultan', PEK: 'Peking', RGN: 'Rangoon', SEZ: 'Seychelles',
  SGN: 'Saigon, HCMC',
};

/** Places that the airport serves, which rank below a city of the same name. */
// prettier-ignore
export const SERVED_PLACES = {
  AGR: 'Taj Mahal, Mathura, Vrindavan', AGX: 'Lakshadweep', AIP: 'Adampur', AMD: 'Gandhinagar',
  ATQ: 'Golden Temple', AYJ: 'Faizabad', BBI: 'Puri, Cuttack, Konark',
  BDQ: 'Statue of Unity, Kevadia', BOM: 'Thane', CCJ: 'Karipur, Wayanad, Malappuram',
  CCU: 'Dum Dum, Howrah', CJB: 'Ooty, Coonoor, Tiruppur',
  COK: 'Ernakulam, Munnar, Alleppey, Alappuzha, Thrissur, Kumarakom',
  DED: 'Jolly Grant, Rishikesh, Haridwar, Mussoorie, Kedarnath, Char Dham',
  DEL: 'Gurgaon, Gurugram, Faridabad', DHM: 'Kangra, McLeod Ganj', DIU: 'Somnath', DMU: 'Kohima',
  DXN: 'Greater Noida', GAU: 'Kamakhya', GAY: 'Bodh Gaya',
  GOI: 'South Goa, Panaji, Panjim, Vasco da Gama, Margao', GOX: 'North Goa',
  HBX: 'Dharwad, Hampi', HYD: 'Secunderabad, Shamshabad', IDR: 'Ujjain',
  IXB: 'Siliguri, Darjeeling, Gangtok', IXC: 'Mohali', IXE: 'Udupi, Manipal, Coorg',
  IXJ: 'Katra, Vaishno Devi', IXM: 'Rameswaram, Kodaikanal', IXU: 'Ajanta, Ellora',
  IXY: 'Gandhidham', IXZ: 'Andaman and Nicobar Islands, Andamans, Havelock', JAI: 'Ranthambore',
  JGA: 'Dwarka', JRH: 'Kaziranga', KQH: 'Ajmer, Pushkar', KUU: 'Manali', MAA: 'Mahabalipuram',
  NMI: 'New Bombay, Mumbai, Panvel', PGH: 'Nainital, Jim Corbett', PNQ: 'Lonavala, Mahabaleshwar',
  RDP: 'Asansol', SDW: 'Chipi', SHL: 'Cherrapunji', SXR: 'Gulmarg, Pahalgam, Sonamarg',
  TIR: 'Tirumala', TRV: 'Kovalam, Varkala, Kanyakumari', TRZ: 'Thanjavur',
  UDR: 'Mount Abu, Nathdwara', VGA: 'Amaravati, Guntur', VIZ: 'Bhogapuram', VNS: 'Kashi',
  AMS: 'Holland', ASR: 'Cappadocia', BAH: 'Manama', BKK: 'Pattaya', CXR: 'Nha Trang',
  DAD: 'Hoi An', DPS: 'Kuta, Ubud, Seminyak', EWR: 'New Jersey', HAN: 'Ha Long Bay',
  HKT: 'Phi Phi', IAD: 'Washington DC', IST: 'Turkiye', JED: 'Mecca, Makkah, Umrah, Hajj',
  JTR: 'Thira', KUL: 'Genting Highlands', MPH: 'Boracay', MRU: 'Port Louis', NAN: 'Fiji',
  NAV: 'Cappadocia', NBO: 'Masai Mara', PBH: 'Bhutan, Thimphu', RGN: 'Burma', RVN: 'Lapland',
  SAI: 'Angkor Wat', SFO: 'Bay Area', CMB: 'Ceylon', UTP: 'Pattaya',
  ZRH: 'Swiss, Interlaken, Lucerne', KIX: 'Kyoto',
};

/** Metropolitan codes and their airports. */
// prettier-ignore
export const METROPOLITAN_AIRPORTS = {
  BJS: 'PEK PKX', BUE: 'EZE AEP', BUH: 'OTP', CHI: 'ORD MDW', DTT: 'DTW', JKT: 'CGK HLP',
  LON: 'LHR LGW STN LTN LCY SEN', MIL: 'MXP LIN BGY', MOW: 'SVO DME VKO', NYC: 'JFK EWR LGA',
  OSA: 'KIX ITM UKB', PAR: 'CDG ORY BVA', REK: 'KEF RKV', RIO: 'GIG SDU', ROM: 'FCO CIA',
  SAO: 'GRU CGH VCP', SEL: 'ICN GMP', STO: 'ARN BMA', TYO: 'NRT HND', WAS: 'IAD DCA BWI',
  YMQ: 'YUL', YTO: 'YYZ YTZ', BAK: 'GYD', NCR: 'DEL DXN HDO',
};

/** Regions and the airports that serve them. */
// prettier-ignore
export const REGION_AIRPORTS = {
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
