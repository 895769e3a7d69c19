"""A fictional chain with more branches than one page of search results."""

from forkroll.places.records import PlaceRecord

# The station, its English name, the town, and a position near the station.
STATIONS = [
    ("渋谷駅", "Shibuya Station", "道玄坂", 35.6585, 139.6995),
    ("恵比寿駅", "Ebisu Station", "恵比寿南", 35.6460, 139.7085),
    ("原宿駅", "Harajuku Station", "神宮前", 35.6705, 139.7040),
    ("六本木駅", "Roppongi Station", "六本木", 35.6628, 139.7315),
    ("新宿駅", "Shinjuku Station", "西新宿", 35.6900, 139.6975),
    ("品川駅", "Shinagawa Station", "港南", 35.6290, 139.7420),
    ("新橋駅", "Shimbashi Station", "新橋", 35.6660, 139.7565),
    ("東京駅", "Tokyo Station", "丸の内", 35.6815, 139.7645),
]
BRANCHES_PER_STATION = 3
BRANCH_SPACING_DEGREES = 0.002


def list_chain_branches() -> list[PlaceRecord]:
    return [
        PlaceRecord(
            place_id=f"sample:chain-{station_index}-{number}",
            name="ひだまり茶房",
            name_en="Hidamari Tea",
            cuisines=("tea",),
            area=area,
            address=f"{area}{number}-{station_index + 2}",
            landmark=station,
            landmark_en=station_en,
            lat=lat + number * BRANCH_SPACING_DEGREES,
            lng=lng,
        )
        for station_index, (station, station_en, area, lat, lng) in enumerate(STATIONS)
        for number in range(1, BRANCHES_PER_STATION + 1)
    ]
