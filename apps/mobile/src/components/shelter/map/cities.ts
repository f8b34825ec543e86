/** Landmarks for a map without tiles. */
export const cities = [
  { en: 'Seoul', ko: '서울', lat: 37.57, lng: 126.98 },
  { en: 'Chuncheon', ko: '춘천', lat: 37.88, lng: 127.73 },
  { en: 'Gangneung', ko: '강릉', lat: 37.75, lng: 128.88 },
  { en: 'Cheongju', ko: '청주', lat: 36.64, lng: 127.49 },
  { en: 'Daejeon', ko: '대전', lat: 36.35, lng: 127.38 },
  { en: 'Andong', ko: '안동', lat: 36.57, lng: 128.73 },
  { en: 'Jeonju', ko: '전주', lat: 35.82, lng: 127.15 },
  { en: 'Daegu', ko: '대구', lat: 35.87, lng: 128.6 },
  { en: 'Ulsan', ko: '울산', lat: 35.54, lng: 129.31 },
  { en: 'Gwangju', ko: '광주', lat: 35.16, lng: 126.85 },
  { en: 'Busan', ko: '부산', lat: 35.18, lng: 129.08 },
  { en: 'Jeju', ko: '제주', lat: 33.5, lng: 126.53 },
]
