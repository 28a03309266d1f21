import type { ColumnDefinition, TableDefinition } from '../table/types';
import { splitTerms } from '../table/vocabulary';

function defineColumn(label: string, names: string, options?: Partial<ColumnDefinition>): ColumnDefinition {
  return { label, names: splitTerms(names), ...options };
}

const REQUIRED = { isRequired: true };
const NUMERIC = { isNumeric: true };
const REQUIRED_NUMERIC = { ...REQUIRED, ...NUMERIC };
const COLOUR_COLUMN = defineColumn('Colour', 'Color, Farbe');

export const BLOCK_TABLE = {
  label: 'Blocks',
  columns: {
    name: defineColumn(
      'Name',
      'Block name, Block, Device name, Device, Gerätename, Gerät, Teilnehmer, BMK, Bezeichnung',
      {
        isRequired: true,
        fallbackNames: splitTerms('Label, Tag, Node, Hostname'),
      },
    ),
    type: defineColumn('Type', 'Block type, Device type, Kind, Typ, Gerätetyp, Art'),
    ports: defineColumn('Ports', 'Port count, Number of ports, Portanzahl, Anzahl Ports, Anschlüsse'),
    hostname: defineColumn('Hostname', 'Host, Stationsname'),
    ip: defineColumn('IP', 'IP address, IP-Adresse, IPv4', { fallbackNames: splitTerms('Address, Adresse') }),
    subnet: defineColumn('Subnet', 'Subnet mask, Netmask, Mask, Subnetz, Subnetzmaske, Netzmaske'),
    mac: defineColumn('MAC', 'MAC address, MAC-Adresse'),
    gateway: defineColumn('Gateway', 'Default gateway, Gateway IP, Standardgateway, Router, GW'),
    location: defineColumn('Location', 'Standort, Einbauort, Ort, Cabinet, Schaltschrank'),
    visible: defineColumn('Shown fields', 'Visible, Visible fields, Sichtbar'),
    colour: COLOUR_COLUMN,
    group: defineColumn('Group', 'Group ID, Gruppe'),
    x: defineColumn('X', 'Left', NUMERIC),
    y: defineColumn('Y', 'Top', NUMERIC),
    id: { label: 'ID', fallbackNames: splitTerms('Block ID, Device ID, Key'), isInternal: true },
  },
} satisfies TableDefinition;

export const LINK_TABLE = {
  label: 'Links',
  columns: {
    fromBlock: defineColumn(
      'From block',
      'From, From device, Source, Source device, Device A, Block A, Von, Von Gerät, Quelle',
      REQUIRED,
    ),
    fromPort: defineColumn('From port', 'Source port, Port from, Port A, Von Port, Port von, Quellport', {
      fallbackNames: ['Port'],
    }),
    toBlock: defineColumn(
      'To block',
      'To, To device, Target, Target device, Destination, Device B, Block B, Nach, Nach Gerät, Zu, Ziel',
      REQUIRED,
    ),
    toPort: defineColumn(
      'To port',
      'Target port, Destination port, Port to, Port B, Nach Port, Port nach, Zu Port, Zielport',
      { fallbackNames: ['Port'] },
    ),
    label: defineColumn('Cable label', 'Label, Cable, Kabel, Leitung, Beschriftung'),
    medium: defineColumn('Medium', 'Media, Cable type, Kabeltyp'),
    colour: COLOUR_COLUMN,
    fromId: { label: 'From block ref', isInternal: true },
    toId: { label: 'To block ref', isInternal: true },
  },
} satisfies TableDefinition;

export const ZONE_TABLE = {
  label: 'Zones',
  columns: {
    label: defineColumn('Label', 'Zone, Name, Beschriftung, Bezeichnung, Bereich'),
    x: defineColumn('X', 'Left', REQUIRED_NUMERIC),
    y: defineColumn('Y', 'Top', REQUIRED_NUMERIC),
    w: defineColumn('Width', 'W, Breite', REQUIRED_NUMERIC),
    h: defineColumn('Height', 'H, Höhe', REQUIRED_NUMERIC),
    colour: COLOUR_COLUMN,
  },
} satisfies TableDefinition;

export type BlockColumn = keyof typeof BLOCK_TABLE.columns;
export type LinkColumn = keyof typeof LINK_TABLE.columns;
export type ZoneColumn = keyof typeof ZONE_TABLE.columns;
