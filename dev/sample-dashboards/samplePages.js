// Each tile is [label, value, detail], and each list row is [label, value].
const SAMPLE_PAGES = {
    home: {
        title: 'Good evening',
        subtitle: 'Everyone is home and the doors are locked',
        theme: 'light',
        accent: '#f08a24',
        tiles: [
            ['Living room', '21.5°', 'Heating to 22°'],
            ['Outside', '6°', 'Light rain until 21:00'],
            ['Humidity', '46%', 'Comfortable'],
            ['Power', '412 W', 'Dishwasher running'],
        ],
        chart: { title: 'Indoor temperature', points: [22, 18, 16, 34, 52, 48, 60, 78, 70, 84] },
        buttonLabel: 'Kitchen lights',
        list: {
            title: 'Rooms',
            rows: [
                ['Kitchen', '21.8°'],
                ['Bedroom', '18.4°'],
                ['Study', '20.9°'],
                ['Bathroom', '22.6°'],
                ['Hallway', '19.7°'],
                ['Garage', '11.2°'],
            ],
        },
    },
    energy: {
        title: 'Energy',
        subtitle: 'Solar covered 72% of today’s use',
        theme: 'dark',
        accent: '#ffc53d',
        tiles: [
            ['Solar', '3.4 kW', '18.2 kWh today'],
            ['Battery', '86%', 'Full by 15:40'],
            ['Home', '1.1 kW', '9.6 kWh today'],
            ['Grid', '0.9 kW', 'Exporting'],
        ],
        chart: { title: 'Solar production', points: [2, 6, 24, 55, 82, 92, 74, 80, 38, 10] },
        buttonLabel: 'Car charger',
        list: {
            title: 'Largest consumers',
            rows: [
                ['Heat pump', '4.1 kWh'],
                ['Car', '2.2 kWh'],
                ['Oven', '1.3 kWh'],
                ['Washing machine', '0.8 kWh'],
                ['Server rack', '0.7 kWh'],
                ['Lighting', '0.3 kWh'],
            ],
        },
    },
    greenhouse: {
        title: 'Greenhouse',
        subtitle: 'Next watering at 06:30',
        theme: 'dark',
        accent: '#3dd68c',
        tiles: [
            ['Air', '24.1°', 'Vents half open'],
            ['Soil', '38%', 'Moisture is on target'],
            ['Light', '11 h', 'Grow lamps off'],
            ['Water tank', '640 l', 'Enough for 9 days'],
        ],
        chart: { title: 'Soil moisture', points: [70, 58, 44, 86, 72, 60, 46, 88, 74, 62] },
        buttonLabel: 'Irrigation',
        list: {
            title: 'Beds',
            rows: [
                ['Tomatoes', '41%'],
                ['Peppers', '36%'],
                ['Basil', '44%'],
                ['Cucumbers', '39%'],
                ['Strawberries', '33%'],
                ['Seedlings', '52%'],
            ],
        },
    },
};

module.exports = { SAMPLE_PAGES };
